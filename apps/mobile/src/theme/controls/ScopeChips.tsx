import { Chips } from './Chips';

const MINE = { value: '', label: 'Mine' };

interface Props {
  /** The group's name for screen readers. */
  label: string;
  operators: readonly { id: string; name: string }[];
  /** Undefined for the pilot's own. */
  operatorId: string | undefined;
  onChange: (operatorId: string | undefined) => void;
}

/** Switches a screen between the pilot's own things and an operator's. */
export function ScopeChips({ label, operators, operatorId, onChange }: Props) {
  if (operators.length === 0) return null;
  return (
    <Chips
      label={label}
      options={[MINE, ...operators.map(({ id, name }) => ({ value: id, label: name }))]}
      value={operatorId ?? MINE.value}
      onChange={(value) => onChange(value || undefined)}
    />
  );
}
