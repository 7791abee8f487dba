import { getPerson } from '@vault/core';
import { emergencyContactKind, medicalKind } from '@vault/core/emergency';
import ContactRound from 'lucide-react-native/icons/contact-round';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { defineKindView } from '../../shared/records/kind-view';
import { IconButton, ListRow } from '../../ui';
import { CardScreen } from './card-screen';
import { ContactDetail, describeContact } from './contact-detail';
import { ContactForm } from './contact-form';
import { EmergencyScreen } from './emergency-screen';
import { ImportContactsScreen } from './import-contacts-screen';
import { MedicalDetail } from './medical-detail';
import { MedicalForm } from './medical-form';
import { PersonMedicalSection } from './medical-rows';

declare module '../../shared/navigation' {
  interface ScreenParams {
    emergency: undefined;
    'emergency-card': { id: string };
    'import-contacts': undefined;
  }
}

function EmergencyAction() {
  const { openScreen } = useNavigation();
  return <IconButton label="Emergency" icon={HeartPulse} variant="danger" onPress={() => openScreen('emergency')} />;
}

function EmergencyLink() {
  const { openScreen } = useNavigation();
  return (
    <ListRow
      icon={HeartPulse}
      title="Emergency"
      subtitle="Contacts and medical information"
      onPress={() => openScreen('emergency')}
    />
  );
}

export const emergencyFeature: Feature = {
  screens: { emergency: EmergencyScreen, 'emergency-card': CardScreen, 'import-contacts': ImportContactsScreen },
  kindViews: [
    defineKindView({
      kind: medicalKind,
      label: 'Medical information',
      icon: HeartPulse,
      vaultFilter: 'Emergency',
      getSubtitle: ({ data }, session) => getPerson(session, data.personId).name,
      Detail: MedicalDetail,
      Form: MedicalForm,
    }),
    defineKindView({
      kind: emergencyContactKind,
      label: 'Emergency contact',
      icon: ContactRound,
      vaultFilter: 'Emergency',
      getSubtitle: ({ data }) => describeContact(data),
      Detail: ContactDetail,
      Form: ContactForm,
    }),
  ],
  slots: { vaultAction: EmergencyAction, familyLink: EmergencyLink, recordSection: PersonMedicalSection },
};
