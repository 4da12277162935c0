// Every colour, typeface and radius of the app. Tailwind turns them into classes (`bg-card`).

const shared = {
  accent: '#B93F28',
  'on-accent': '#FFFCF5',
  'on-lead': '#FBF3E2',
  'lead-label': '#F0A184',
  scrim: '#0A0705A6',
  // A viewfinder, a scanned page and a payment code look the same in both skins.
  night: '#17110C',
  paper: '#FFFFFF',
  print: '#000000',
};

const light = {
  ...shared,
  page: '#F3ECDD',
  card: '#FFFCF5',
  ink: '#26211A',
  muted: '#625A4C',
  edge: '#8A806D',
  line: '#E6DDCA',
  'accent-text': '#A33722',
  'accent-wash': '#F7E0D8',
  good: '#1F6A4E',
  'good-wash': '#DDEEE2',
  warning: '#7D5200',
  'warning-wash': '#FBEBC4',
  danger: '#A81F3D',
  'danger-wash': '#FADDE1',
  lead: '#1E1712',
  'lead-inset': '#302923',
};

export type Colour = keyof typeof light;

const dark: Record<Colour, string> = {
  ...shared,
  page: '#17110C',
  card: '#261D15',
  ink: '#F3E7D1',
  muted: '#B3A691',
  edge: '#82755F',
  line: '#3A2F24',
  'accent-text': '#F0A184',
  'accent-wash': '#43251B',
  good: '#6FD9A9',
  'good-wash': '#17352A',
  warning: '#F2C464',
  'warning-wash': '#3D2F0F',
  danger: '#FF9DAD',
  'danger-wash': '#451B22',
  lead: '#382A1E',
  'lead-inset': '#47392C',
};

export const skins = { light, dark };

export const raised = { boxShadow: '0 2px 8px #4A32141A' };

export const fonts = {
  regular: 'SpaceGrotesk_400Regular',
  strong: 'SpaceGrotesk_600SemiBold',
  label: 'JetBrainsMono_500Medium',
};

/** Size and line height. */
export const typeScale = {
  figure: [40, 48],
  title: [26, 32],
  heading: [19, 25],
  control: [16, 22],
  body: [15, 21],
  detail: [13, 18],
  label: [12, 16],
} satisfies Record<string, [number, number]>;

export const radii = { square: 12, field: 16, card: 18, lead: 24 };

export const columnWidth = 560;
