import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { Schemas } from '../../services/api/types';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { AppText, Icon } from '../ui';
import { useRunnerSettings } from './RunnerContext';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const MIN_ASPECT_RATIO = 3 / 4;

interface Props {
  imageKey: string;
  image: Schemas['Image'];
}

/** One of the form's images, from the device when it has been downloaded. */
export function FormImage({ imageKey, image }: Props): ReactNode {
  const { colors } = useTheme();
  const { formImages } = useServices();
  const { formId } = useRunnerSettings();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { data: localUri, isPending } = useQuery({
    queryKey: ['formImage', formId, imageKey],
    queryFn: () => formImages.findImageUri(formId, imageKey),
    // A later download replaces the file, so its URI must not outlive this view.
    gcTime: 0,
  });
  const uri = localUri ?? image.uri;

  if (uri === failedUri) {
    return (
      <View style={[styles.fallback, { backgroundColor: colors.control }]}>
        <Icon icon={ImageOff} color="mutedForeground" />
        <AppText variant="caption" color="mutedForeground" isCentered>
          {image.altText || 'This image couldn’t be loaded.'}
        </AppText>
      </View>
    );
  }
  return (
    <View style={{ aspectRatio }}>
      {!isPending && (
        <Image
          source={{ uri }}
          accessible
          aria-label={image.altText || 'Image'}
          resizeMode="contain"
          onLoad={() =>
            Image.getSize(uri, (width, height) =>
              setAspectRatio(Math.max(width / height, MIN_ASPECT_RATIO)),
            )
          }
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: cornerRadius.field },
  fallback: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: cornerRadius.field,
  },
});
