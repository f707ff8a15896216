import { useMutation } from '@tanstack/react-query';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaInfo } from '@/api/generated/types.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { activatePlaybackSession } from '@/services/audioSession';
import { darkTheme, radii } from '@/theme';

import { isLocalMediaKey } from './localMedia';
import { MediaImage } from './MediaImage';
import { useExclusivePlayback } from './playback';
import { PlayOverlay } from './PlayOverlay';
import { fetchSignedUrls } from './signedUrls';
import { useMediaUri } from './useMediaUri';

const DEFAULT_ASPECT_RATIO = 16 / 9;
// A portrait video at full width would be taller than the screen.
const MIN_ASPECT_RATIO = 3 / 4;

export function VideoPlayer({ media }: { media: MediaInfo }) {
  const aspectRatio = media.width && media.height ? media.width / media.height : DEFAULT_ASPECT_RATIO;
  const Video = isLocalMediaKey(media.key) ? LocalVideo : RemoteVideo;
  return (
    <View style={[styles.frame, { aspectRatio: Math.max(MIN_ASPECT_RATIO, aspectRatio) }]}>
      <Video key={media.key} media={media} />
    </View>
  );
}

/** A local file has no poster, so the player shows its first frame. */
function LocalVideo({ media }: { media: MediaInfo }) {
  const { data: uri } = useMediaUri(media, 'full');
  return uri ? <VideoSurface media={media} uri={uri} /> : null;
}

/** Streams from a URL that is signed when Play is pressed, so that it has not expired. */
function RemoteVideo({ media }: { media: MediaInfo }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const signing = useMutation({
    async mutationFn() {
      const { url } = await fetchSignedUrls(media.key);
      await activatePlaybackSession();
      return url;
    },
  });

  const handleError = () => {
    signing.reset();
    showToast(t('media.videoFailed'), 'error');
  };

  if (signing.data) return <VideoSurface media={media} uri={signing.data} isAutoplaying onError={handleError} />;
  return (
    <>
      <MediaImage mediaKey={media.key} variant="thumbnail" style={StyleSheet.absoluteFill} />
      <PlayOverlay durationSeconds={media.durationSeconds} isLoading={signing.isPending} onPress={signing.mutate} />
    </>
  );
}

interface VideoSurfaceProps {
  media: MediaInfo;
  uri: string;
  isAutoplaying?: boolean;
  onError?(): void;
}

function VideoSurface({ media, uri, isAutoplaying = false, onError }: VideoSurfaceProps) {
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [hasStarted, setHasStarted] = useState(isAutoplaying);

  useExclusivePlayback(isPlaying, () => player.pause());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError?.());
  useEffect(() => {
    if (hasStarted) player.play();
  }, [hasStarted, player]);

  return (
    <>
      <VideoView
        player={player}
        nativeControls={hasStarted}
        contentFit={hasStarted ? 'contain' : 'cover'}
        playsInline
        // Android's default SurfaceView ignores the clipping and transforms of its parents.
        surfaceType="textureView"
        style={styles.video}
      />
      {!hasStarted && <PlayOverlay durationSeconds={media.durationSeconds} onPress={() => setHasStarted(true)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.paper,
    backgroundColor: darkTheme.colors.background,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
