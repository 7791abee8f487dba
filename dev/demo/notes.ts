import { createRecord, EVERYONE_SHARING, noteKind } from '@vault/core';
import type { DemoFamily } from './family';

export async function addDemoNotes({ ada, ben }: DemoFamily): Promise<void> {
  const options = { sharing: EVERYONE_SHARING };
  await createRecord(
    ben,
    noteKind,
    {
      title: 'Where the stopcock is',
      text: 'Under the kitchen sink, behind the bin.\nTurn it clockwise to shut the water off.',
    },
    options,
  );
  await createRecord(
    ada,
    noteKind,
    {
      title: 'Grandma’s jollof rice',
      text: '3 cups of rice, 6 tomatoes, 2 red peppers, 1 scotch bonnet.\nLet the bottom catch a little.',
    },
    options,
  );
  await createRecord(ada, noteKind, { title: 'Present ideas', text: 'Ben: secateurs\nZara: concert tickets' });
}
