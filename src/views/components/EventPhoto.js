import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones } from '../../assets/colors.js';
import { radii } from '../../assets/dimensions.js';
import { useServices } from '../hooks/useServices.js';
import Icon from './Icon.js';

// Firebase returns its cached ID token until 30 s before that token expires.
const TOKEN_STALE_TIME_MS = 25_000;

/** The photo of `event`: from the phone while it is queued, then from the server. */
const EventPhoto = ({ event, isThumbnail }) => {
  const { backend } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const url = isThumbnail ? event.thumbnailUrl : event.photoUrl;
  const { data: idToken } = useQuery({
    queryKey: ['idToken'],
    queryFn: () => backend.getIdToken(),
    staleTime: TOKEN_STALE_TIME_MS,
    enabled: Boolean(url),
  });
  const remoteSource = useMemo(
    () => idToken && { uri: url, headers: { Authorization: `Bearer ${idToken}` } },
    [idToken, url],
  );
  const source = url ? remoteSource : { uri: event.localPhotoUri };

  return (
    <View style={[styles.frame, isThumbnail ? styles.thumbnail : styles.full]}>
      <Icon name={hasFailed ? 'image-off' : 'image'} />
      {source && (
        <Image
          accessible
          accessibilityLabel={`Photo taken at ${event.lockName}`}
          source={source}
          // A disk cache would leave photos behind for the next user of a shared phone.
          cachePolicy="memory"
          contentFit={isThumbnail ? 'cover' : 'contain'}
          onLoad={() => setHasFailed(false)}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.neutral.background,
  },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
  full: { aspectRatio: 3 / 4, borderRadius: radii.card },
});

export default EventPhoto;
