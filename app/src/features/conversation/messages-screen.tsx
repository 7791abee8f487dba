import type { FlashListRef } from '@shopify/flash-list';
import type { VaultRecord } from '@vault/core';
import { listMessages, type Post, sendMessage } from '@vault/core/conversation';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { useRecordQuery } from '../../shared/records/hooks';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Badge, Column, EmptyState, Row, SPACING } from '../../ui';
import { List } from '../../ui/list';
import { PostBubble } from './post-bubble';
import { Composer } from './post-field';
import { useMarkFeedRead } from './unread-hooks';

export function MessagesScreen() {
  const session = useSession();
  const messages = useRecordQuery(listMessages);
  const newIds = useMarkFeedRead('messages');
  const firstNewId = messages.find(({ id }) => newIds.has(id))?.id;
  const list = useRef<FlashListRef<VaultRecord<Post>>>(null);

  async function sendAndScroll(text: string): Promise<void> {
    await sendMessage(session, text);
    list.current?.scrollToEnd();
  }

  function renderMessage(message: VaultRecord<Post>) {
    return (
      <Column style={{ paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs }}>
        {message.id === firstNewId && (
          <Row justify="center">
            <Badge label="New" tone="warning" />
          </Row>
        )}
        <PostBubble post={message} />
      </Column>
    );
  }

  return (
    <Screen title="Messages" isScrollable={false} footer={<Composer label="Message everyone" onSend={sendAndScroll} />}>
      {messages.length === 0 ? (
        <EmptyState
          icon={MessageCircle}
          title="No messages yet"
          message="Say hello. Only your family can read what you write here."
        />
      ) : (
        <List
          ref={list}
          items={messages}
          getKey={({ id }) => id}
          renderItem={renderMessage}
          emptyState={null}
          startsAtEnd
        />
      )}
    </Screen>
  );
}
