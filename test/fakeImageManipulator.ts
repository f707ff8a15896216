// A stand-in for expo-image-manipulator. It reads the size of an image from its URI, such as `file:///400x300.heic`.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(uri: string) {
    let [width, height] = uri.match(/\d+/g).map(Number);
    return {
      resize: (size) => ({ width, height } = size),
      crop(rectangle) {
        if (rectangle.originX + rectangle.width > width || rectangle.originY + rectangle.height > height) {
          throw new Error('crop rectangle is outside the image');
        }
        ({ width, height } = rectangle);
      },
      async renderAsync() {
        const size = { width, height };
        return {
          ...size,
          saveAsync: async ({ format }) => ({ uri: `file:///saved.${format}`, ...size }),
          release() {},
        };
      },
      release() {},
    };
  },
};
