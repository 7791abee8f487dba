import { getPerson } from '@vault/core';
import { commentKind, type FeedName, getRecordTitle, messageKind, type Post } from '@vault/core/conversation';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { defineKindView, type DetailProps } from '../../shared/records/kind-view';
import { Badge, Button, formatDate, IconButton, type IconComponent, ListRow } from '../../ui';
import { ActivityScreen } from './activity-screen';
import { CommentsSection } from './comments-section';
import { MessagesScreen } from './messages-screen';
import { PostBubble, PostText } from './post-bubble';
import { PostForm } from './post-form';
import { useUnreadCount } from './unread-hooks';

declare module '../../shared/navigation' {
  interface ScreenParams {
    messages: undefined;
    activity: undefined;
  }
}

function FeedButton({ feedName, label, icon }: { feedName: FeedName; label: string; icon: IconComponent }) {
  const { openScreen } = useNavigation();
  const unreadCount = useUnreadCount(feedName);
  return (
    <IconButton
      label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      icon={icon}
      badgeCount={unreadCount}
      onPress={() => openScreen(feedName)}
    />
  );
}

function FeedButtons() {
  return (
    <>
      <FeedButton feedName="messages" label="Messages" icon={MessageCircle} />
      <FeedButton feedName="activity" label="Activity" icon={Bell} />
    </>
  );
}

function MessagesLink() {
  const { openScreen } = useNavigation();
  const unreadCount = useUnreadCount('messages');
  return (
    <ListRow
      icon={MessageCircle}
      title="Messages"
      subtitle="Talk to the whole family"
      trailing={unreadCount > 0 ? <Badge label={`${unreadCount} new`} tone="warning" /> : undefined}
      onPress={() => openScreen('messages')}
    />
  );
}

function MessageDetail({ record, isSnapshot }: DetailProps<Post>) {
  const { openScreen } = useNavigation();
  if (isSnapshot) return <PostText post={record.data} />;
  return (
    <>
      <PostBubble post={record} />
      <Button label="See all messages" icon={MessageCircle} onPress={() => openScreen('messages')} />
    </>
  );
}

export const conversationFeature: Feature = {
  screens: { messages: MessagesScreen, activity: ActivityScreen },
  slots: { vaultAction: FeedButtons, familyLink: MessagesLink, recordSection: CommentsSection },
  kindViews: [
    defineKindView({
      kind: messageKind,
      label: 'Message',
      icon: MessageCircle,
      getSubtitle: ({ authorId, createdAt, data }, session) =>
        `Message ${data.originalAuthorId ? 'brought in by' : 'from'} ${getPerson(session, authorId).name} · ${formatDate(createdAt)}`,
      getHiddenActions: () => ['edit', 'share', 'delete'],
      Detail: MessageDetail,
      Form: PostForm,
    }),
    defineKindView({
      kind: commentKind,
      label: 'Comment',
      icon: MessageCircle,
      getSubtitle: ({ parentId }, session) => `Comment on ${getRecordTitle(session, parentId)}`,
      Detail: ({ record }) => <PostText post={record.data} />,
      Form: PostForm,
    }),
  ],
};
