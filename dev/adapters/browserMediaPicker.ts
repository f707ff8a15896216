import { expoMediaPicker, type MediaPicker } from '@/services/mediaPicker';

export const browserMediaPicker: MediaPicker = {
  pickPhotos: expoMediaPicker.pickPhotos,
  async pickVideo(source, maxSeconds) {
    const video = await expoMediaPicker.pickVideo(source, maxSeconds);
    if (!video) return null;
    // In a browser expo-image-picker reports seconds instead of milliseconds, and Infinity for a file with no index.
    return { ...video, durationSeconds: Number.isFinite(video.durationSeconds) ? video.durationSeconds * 1000 : 0 };
  },
};
