import { getPerson, personKind } from '@vault/core';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Feature } from '../../shared/feature';
import { PersonAvatar } from '../../shared/people';
import { defineKindView } from '../../shared/records/kind-view';
import { describePerson, PersonDetail } from './person-detail';
import { PersonForm } from './person-form';

export const peopleFeature: Feature = {
  kindViews: [
    defineKindView({
      kind: personKind,
      label: 'Person',
      icon: UserRound,
      getSubtitle: describePerson,
      Thumbnail: ({ record }) => <PersonAvatar personId={record.id} />,
      Detail: PersonDetail,
      Form: PersonForm,
      // Every device reads a member's name from this record.
      getHiddenActions: ({ id }, session) => (getPerson(session, id).member ? ['share', 'delete'] : []),
    }),
  ],
};
