import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { IconComponent } from '../../ui';

export interface HelpTopic {
  icon: IconComponent;
  question: string;
  paragraphs: string[];
}

export const HELP_TOPICS: readonly HelpTopic[] = [
  {
    icon: Eye,
    question: 'Who can see my things?',
    paragraphs: [
      'Only you, and the people you share them with. Everything is locked on your device before it is sent, so whoever runs your server can’t read it.',
      'Documents, notes and logins start private. The calendar, money and the family tree start shared with everyone. Each form shows who will see what you save.',
      'You can stop sharing at any time, but that can’t take back what someone has already read.',
    ],
  },
  {
    icon: KeyRound,
    question: 'What is a passkey?',
    paragraphs: [
      'It is how your device proves that you are you, with your face, fingerprint or screen lock. There is no password to remember.',
      'Logins have a second lock. They ask for your passkey again, and lock themselves after 5 minutes.',
    ],
  },
  {
    icon: Smartphone,
    question: 'How do I add a new phone?',
    paragraphs: [
      'On the new phone, choose Sign in with passkey. If your passkey isn’t on it, choose Add this phone, and approve it from a device that is already signed in.',
      'Approve only when both screens show the same six digits.',
    ],
  },
  {
    icon: LifeBuoy,
    question: 'What if I lose my phone?',
    paragraphs: [
      'If you have another device, open Settings, then Devices and passkeys, and mark the phone as lost or stolen.',
      'If you have none, use the recovery code that you saved when you joined. It lets you back in after 48 hours, or in minutes if someone in your family approves. Nobody else can shorten the wait.',
      'Without a passkey or the recovery code, nobody can open your private items. Keep the code on paper, somewhere safe.',
    ],
  },
  {
    icon: CloudOff,
    question: 'Does it work offline?',
    paragraphs: [
      'Yes. You can read what is on your device and make changes. They show as “not synced” until you are back online. Unlocking Logins needs a connection.',
      'If two people change the same item at once, both versions are kept for you to compare.',
    ],
  },
  {
    icon: Bell,
    question: 'Why do reminders say so little?',
    paragraphs: [
      'A lock screen or an inbox isn’t private, so a message only says that there is something for you. Tap the notification and unlock the vault to see what it is.',
    ],
  },
  {
    icon: Hourglass,
    question: 'What is a legacy plan?',
    paragraphs: [
      'It passes the items you choose to someone you trust, if you stop opening the vault for a long time.',
      'They are asked to confirm first, and you then have 7 days to cancel. Until then they can’t open anything in it.',
    ],
  },
  {
    icon: PackageOpen,
    question: 'Can I get things back, or take them out?',
    paragraphs: [
      'Deleted items stay in the trash for 30 days, and History on an item shows its earlier versions.',
      'Take everything out, in Settings, saves a copy of your things that opens without this app.',
    ],
  },
];
