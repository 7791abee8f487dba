import { type Bytes, readFile, type StoredFile } from '@vault/core';
import { useCallback, useEffect, useState } from 'react';
import { Image } from 'react-native';
import { Banner, RADIUS, Spinner, useTheme } from '../ui';
import { type LoadedValue, releaseOnAbort, useLoadedValue } from './async-state';
import type { ErrorMessages } from './error-message';
import { usePlatform } from './platform';
import { useSession } from './session';

export const FILE_ERROR_MESSAGES: ErrorMessages = {
  'server-unreachable': 'This file isn’t on this device yet. Go online to open it.',
};

/** Turns the result of `loadBytes`, which must be memoized, into a URI that lives as long as the component. */
export function useImageUri(loadBytes: (signal: AbortSignal) => Promise<Bytes>, mimeType: string): LoadedValue<string> {
  const { viewer } = usePlatform();
  const loadUri = useCallback(
    async (signal: AbortSignal) => {
      const { uri, release } = viewer.createImageUri(await loadBytes(signal), mimeType);
      releaseOnAbort(signal, release);
      return uri;
    },
    [viewer, loadBytes, mimeType],
  );
  return useLoadedValue(loadUri, FILE_ERROR_MESSAGES);
}

/** A loader for `file` that keeps its identity across revisions of the record, as long as the blob is the same. */
export function useFileLoader(file: StoredFile): (signal: AbortSignal) => Promise<Bytes> {
  const session = useSession();
  const [stableFile, setStableFile] = useState(file);
  if (stableFile.blobId !== file.blobId) setStableFile(file);
  return useCallback((signal) => readFile(session, stableFile, { signal }), [session, stableFile]);
}

/** Fills its parent's width, at the picture's own aspect ratio. */
export function LoadedImage({ label, image }: { label: string; image: LoadedValue<string> }) {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState<number | 'undecodable'>();
  const uri = image.value;
  useEffect(() => {
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        () => setAspectRatio('undecodable'),
      );
  }, [uri]);
  if (image.error)
    return <Banner tone="warning" message={image.error} action={{ label: 'Try again', onPress: image.reload }} />;
  if (aspectRatio === 'undecodable')
    return (
      <Banner message="This picture is damaged, or in a format that this device can’t show. It is still stored." />
    );
  if (!uri || !aspectRatio) return <Spinner />;
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri }}
      resizeMode="contain"
      style={{ width: '100%', aspectRatio, borderRadius: RADIUS.small, borderWidth: 1, borderColor: colors.border }}
    />
  );
}

export function FileImage({ label, file }: { label: string; file: StoredFile }) {
  return <LoadedImage label={label} image={useImageUri(useFileLoader(file), file.mimeType)} />;
}
