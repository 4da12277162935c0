import { outside } from '../outside';
import { cacheFile, files, offered } from './files';
import { phoneState } from './state';
import { realWork } from './work';

/** `next` is the photo that the pilot picks, once. Null cancels. */
export const photoLibrary = phoneState(() => ({ next: null }));

export const ExponentImagePicker = {
  async launchImageLibraryAsync() {
    const assets = [photoLibrary.next ?? []].flat().map(offered);
    photoLibrary.next = null;
    return assets.length === 0 ? { canceled: true, assets: null } : { canceled: false, assets };
  },
};

const pixelsOf = (image) => image.raw().toBuffer({ resolveWithObject: true });
const imageOf = ({ data, info }) => outside.sharp(data, { raw: info });

function imageRef(pixels) {
  const { width, height } = pixels.info;
  return {
    width,
    height,
    release() {},
    async saveAsync({ format = 'jpeg', compress = 1 } = {}) {
      const saved = imageOf(pixels).toFormat(format, { quality: Math.round(compress * 100) });
      return { uri: cacheFile(`.${format}`, await realWork(saved.toBuffer())), width, height };
    },
  };
}

/** Works on real pixels, and like the phone refuses a crop that leaves the picture. */
export const ExpoImageManipulator = {
  manipulate(uri) {
    const steps = [];
    const adding = (step) => (argument) => {
      steps.push((image) => step(image, argument));
      return context;
    };
    async function render() {
      let pixels = await pixelsOf(outside.sharp(files.read(uri)).autoOrient());
      for (const step of steps) pixels = await pixelsOf(step(imageOf(pixels)));
      return imageRef(pixels);
    }
    const context = {
      resize: adding((image, { width, height }) => image.resize(width, height, { fit: 'fill' })),
      rotate: adding((image, degrees) => image.rotate(degrees)),
      crop: adding((image, { originX, originY, width, height }) =>
        image.extract({ left: originX, top: originY, width, height }),
      ),
      renderAsync: () => realWork(render()),
      release() {},
    };
    return context;
  },
};
