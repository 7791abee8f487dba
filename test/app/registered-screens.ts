import { SIGNED_OUT_FEATURES } from '../../app/src/shell/signed-out-navigator';

// The accessibility tests read these lists, so that they fail when a new screen or kind is missing from the tour.
globalThis.listRegisteredScreens = async () => {
  const { FEATURES } = await import('../../app/src/shell/lazy-exports');
  return {
    screenNames: [...SIGNED_OUT_FEATURES, ...FEATURES].flatMap(({ tab, screens = {} }) => [
      ...(tab ? [tab.name] : []),
      ...Object.keys(screens),
    ]),
    kindViews: FEATURES.flatMap(({ kindViews = [] }) =>
      kindViews.map(({ kind, Form }) => ({ kindName: kind.name, side: kind.side, hasForm: Form !== undefined })),
    ),
  };
};
