import type { DocumentData, StoredFile, VaultRecord } from '@vault/core';
import { findFile } from '@vault/core/documents';
import FileText from 'lucide-react-native/icons/file-text';
import { Image, StyleSheet, View } from 'react-native';
import { useFileLoader, useImageUri } from '../../shared/file-image';
import { Icon, RADIUS, useTheme } from '../../ui';

const LIST_THUMBNAIL_SIZE = 44;
/** Another member's record cannot make a list download a large file. */
const MAX_THUMBNAIL_BYTES = 1024 * 1024;

interface ThumbnailProps {
  file: StoredFile | undefined;
  width: number;
  height: number;
  resizeMode: 'cover' | 'contain';
}

function ThumbnailImage({ file, resizeMode }: Pick<ThumbnailProps, 'resizeMode'> & { file: StoredFile }) {
  const uri = useImageUri(useFileLoader(file), file.mimeType).value;
  if (!uri) return <Icon icon={FileText} color="primary" />;
  return <Image source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />;
}

/** Shows an icon while `file` is absent or not on the device. */
export function Thumbnail({ file, width, height, resizeMode }: ThumbnailProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, backgroundColor: colors.primarySoft, borderColor: colors.border }]}
    >
      {file && file.size <= MAX_THUMBNAIL_BYTES ? (
        <ThumbnailImage file={file} resizeMode={resizeMode} />
      ) : (
        <Icon icon={FileText} color="primary" />
      )}
    </View>
  );
}

export function DocumentThumbnail({ record: { data, files } }: { record: VaultRecord<DocumentData> }) {
  const file = findFile(files, data.pages[0]?.thumbnailFileId);
  return <Thumbnail file={file} width={LIST_THUMBNAIL_SIZE} height={LIST_THUMBNAIL_SIZE} resizeMode="cover" />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
});
