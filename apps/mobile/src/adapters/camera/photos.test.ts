import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto, shrinkPhoto, turnAndCrop } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photo = { uri: 'file:///photo.heic' };

/** Records the steps that are asked of a picture of this size. */
function pictureOf(size) {
  const steps = [];
  const step = (name, result) => (argument) => {
    steps.push([name, argument]);
    return result();
  };
  const saveAsync = step('save', async () => ({ uri: 'file:///out.jpg', ...size }));
  const context = { renderAsync: async () => ({ ...size, saveAsync }) };
  for (const name of ['resize', 'rotate', 'crop']) context[name] = step(name, () => context);
  ImageManipulator.manipulate.mockReturnValue(context);
  return steps;
}

const SAVE = ['save', { format: 'jpeg', compress: 0.85 }];

test.each([
  [{ width: 8000, height: 6000 }, [['resize', { width: 2400 }], SAVE]],
  [{ width: 3024, height: 4032 }, [['resize', { height: 2400 }], SAVE]],
  [{ width: 1200, height: 900 }, [SAVE]],
])('a photo of %o becomes a JPEG of at most 2400 pixels', async (size, expected) => {
  const steps = pictureOf(size);

  await shrinkPhoto(photo);

  expect(steps).toEqual(expected);
});

test('a crop is in whole pixels of the turned photo', async () => {
  const steps = pictureOf({ width: 1001, height: 800 });

  await turnAndCrop(photo, 90, { x: 0.5, y: 0.25, width: 0.5, height: 0.5 });

  expect(steps).toEqual([
    ['rotate', 90],
    ['crop', { originX: 500, originY: 200, width: 500, height: 400 }],
    SAVE,
  ]);
});

test('the picker offers pictures only, and cancelling gives none', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toBeNull();
  expect(launchImageLibraryAsync.mock.calls).toEqual([[{ mediaTypes: ['images'] }]]);
});
