import { useState } from 'react';

// expo-video ships no Jest mock.

const createPlayer = () => ({ play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) });

export const useVideoPlayer = () => useState(createPlayer)[0];
export const VideoView = 'VideoView';
