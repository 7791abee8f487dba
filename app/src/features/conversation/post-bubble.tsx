import { canEditRecord, getPerson, type VaultRecord } from '@vault/core';
import { type Post, splitMentions } from '@vault/core/conversation';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, useSessionWithPeople } from '../../shared/people';
import { useDeleteRecord } from '../../shared/records/delete-record';
import { useRecordSyncState } from '../../shared/records/hooks';
import { ActionSheet, Card, IconButton, Row, type SheetAction, SPACING, Text, useTheme } from '../../ui';
import { formatPostTime } from './post-time';

function PostMenu({ post }: { post: VaultRecord<Post> }) {
  const [isOpen, setIsOpen] = useState(false);
  const { openScreen } = useNavigation();
  const deleteRecord = useDeleteRecord();
  const actions: SheetAction[] = [
    { title: 'Edit', icon: Pencil, onPress: () => openScreen('record-form', { kind: post.kind, id: post.id }) },
    { title: 'Delete', icon: Trash, tone: 'danger', onPress: () => deleteRecord(post) },
  ];
  return (
    <>
      <IconButton label="Edit or delete" icon={Ellipsis} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={post.parentId ? 'Your comment' : 'Your message'}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
    </>
  );
}

export function PostText({ post: { text, taggedIds } }: { post: Post }) {
  const session = useSessionWithPeople();
  const taggedPeople = taggedIds.map((personId) => getPerson(session, personId));
  return (
    <Text selectable>
      {splitMentions(text, taggedPeople).map((segment, index) =>
        segment.personIds.length === 0 ? (
          segment.text
        ) : (
          <Text key={index} variant="strong" color="primary">
            {segment.text}
          </Text>
        ),
      )}
    </Text>
  );
}

/** Names the signer of the shown version, not the record's creator, so text is never attributed to someone else alone. */
export function PostBubble({ post }: { post: VaultRecord<Post> }) {
  const session = useSessionWithPeople();
  const theme = useTheme();
  const { originalAuthorId } = post.data;
  const author = getPerson(session, originalAuthorId ?? post.authorId);
  const isOwn = post.authorId === session.memberId && !originalAuthorId;
  const isUnsynced = useRecordSyncState(post.id) === 'not-synced';
  const ownColors = { backgroundColor: theme.colors.primarySoft, borderColor: theme.colors.primarySoft };
  return (
    <Row gap={isOwn ? 'none' : 'sm'} align="flex-end" justify={isOwn ? 'flex-end' : 'flex-start'}>
      {!isOwn && <PersonAvatar personId={author.id} size={36} />}
      {post.authorId === session.memberId && canEditRecord(session, post) && <PostMenu key={post.id} post={post} />}
      <Card gap="none" style={[styles.bubble, isOwn ? ownColors : styles.otherBubble]}>
        {!isOwn && (
          <Text variant="label" style={{ color: theme.getAccentColor(author.colorIndex) }}>
            {author.name}
            {originalAuthorId ? ` (brought in by ${getPerson(session, post.authorId).name})` : ''}
          </Text>
        )}
        <PostText post={post.data} />
        <Text variant="caption" color={isUnsynced ? 'warning' : 'textMuted'} align="right">
          {formatPostTime(session, post.createdAt)}
          {post.updatedAt === post.createdAt ? '' : ' · edited'}
          {isUnsynced ? ' · not synced' : ''}
        </Text>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1, paddingVertical: SPACING.sm },
  otherBubble: { marginRight: SPACING.xl },
});
