import type { LoadedValue } from './async-state';
import { Screen } from './screen';
import { Banner, Spinner } from '../ui';

/** Takes the place of a value that is still loading, or has failed to load. */
export function LoadingState({ loaded: { error, reload } }: { loaded: LoadedValue<unknown> }) {
  return error ? (
    <Banner tone="warning" message={error} action={{ label: 'Try again', onPress: reload }} />
  ) : (
    <Spinner />
  );
}

export function LoadingScreen({ title, loaded }: { title: string; loaded: LoadedValue<unknown> }) {
  return (
    <Screen title={title}>
      <LoadingState loaded={loaded} />
    </Screen>
  );
}
