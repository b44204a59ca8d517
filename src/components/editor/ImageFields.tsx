import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ItemImage } from '../../forms/types';
import { cornerRadius, useTheme } from '../../theme';
import { TextButton, TextField } from '../ui';

interface Props {
  image: ItemImage;
  isRemovable: boolean;
  onChange: (image: ItemImage | null) => void;
  onReplace: () => void;
}

export function ImageFields({
  image,
  isRemovable,
  onChange,
  onReplace,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Image
        source={{ uri: image.uri }}
        aria-label={image.altText || 'Image'}
        resizeMode="contain"
        style={[styles.image, { backgroundColor: colors.control }]}
      />
      <TextField
        label="Image description"
        placeholder="Describe it for screen readers"
        value={image.altText}
        returnKeyType="done"
        onChangeText={altText => onChange({ ...image, altText })}
      />
      <View style={styles.actions}>
        <TextButton label="Replace image" onPress={onReplace} />
        {isRemovable && (
          <TextButton
            label="Remove image"
            color="errorText"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  image: { height: 200, borderRadius: cornerRadius.field },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
