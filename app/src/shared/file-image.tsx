import { type Bytes, readFile, type StoredFile } from '@vault/core';
import { type ReactNode, useCallback, useState } from 'react';
import { Image, type ImageLoadEvent, Platform, View } from 'react-native';
import { Banner, RADIUS, Spinner, useTheme } from '../ui';
import { type LoadedValue, releaseOnAbort, useLoadedValue } from './async-state';
import type { ErrorMessages } from './error-message';
import { usePlatform } from './platform';
import { useSession } from './session';

/** A portrait photo, until the picture has loaded. */
const INITIAL_ASPECT_RATIO = 3 / 4;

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

interface LoadedImageProps {
  label: string;
  image: LoadedValue<string>;
  maxHeight?: number;
  /** Laid over the picture. */
  children?: ReactNode;
}

function DecodedImage({ label, uri, maxHeight, children }: Omit<LoadedImageProps, 'image'> & { uri: string }) {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [isUndecodable, setIsUndecodable] = useState(false);
  // react-native-web loads the image again whenever one of these callbacks changes.
  const handleError = useCallback(() => setIsUndecodable(true), []);
  const handleLoad = useCallback(
    ({ nativeEvent }: ImageLoadEvent) => {
      // A browser's load event has no `source`, and `getSize` on Android rejects a data URI.
      if (Platform.OS === 'web') Image.getSize(uri, (width, height) => setAspectRatio(width / height));
      else setAspectRatio(nativeEvent.source.width / nativeEvent.source.height);
    },
    [uri],
  );
  if (isUndecodable)
    return (
      <Banner message="This picture is damaged, or in a format that this device can’t show. It is still stored." />
    );
  return (
    <View style={{ width: '100%', maxWidth: maxHeight && maxHeight * aspectRatio, alignSelf: 'center' }}>
      <Image
        accessibilityLabel={label}
        source={{ uri }}
        resizeMode="contain"
        onLoad={handleLoad}
        onError={handleError}
        style={{ width: '100%', aspectRatio, borderRadius: RADIUS.small, borderWidth: 1, borderColor: colors.border }}
      />
      {children}
    </View>
  );
}

/** Fills its parent's width as far as `maxHeight` allows, at the picture's own aspect ratio. */
export function LoadedImage({ image, ...props }: LoadedImageProps) {
  if (image.error)
    return <Banner tone="warning" message={image.error} action={{ label: 'Try again', onPress: image.reload }} />;
  return image.value ? <DecodedImage key={image.value} uri={image.value} {...props} /> : <Spinner />;
}

export function FileImage({ label, file }: { label: string; file: StoredFile }) {
  return <LoadedImage label={label} image={useImageUri(useFileLoader(file), file.mimeType)} />;
}
