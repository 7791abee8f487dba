import type { VaultRecord } from '@vault/core';
import { addComment, canCommentOnRecord, listComments } from '@vault/core/conversation';
import { useCallback, useState } from 'react';
import { useRecordQuery } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import { Button, Section } from '../../ui';
import { PostBubble } from './post-bubble';
import { Composer } from './post-field';

const COMMENTS_PER_PAGE = 20;

export function CommentsSection({ record }: { record: VaultRecord }) {
  const session = useSession();
  const comments = useRecordQuery(useCallback(() => listComments(session, record.id), [session, record.id]));
  const [shownCount, setShownCount] = useState(COMMENTS_PER_PAGE);
  const canComment = canCommentOnRecord(session, record);
  if (!canComment && comments.length === 0) return null;
  return (
    <Section title="Comments">
      {comments.length > shownCount && (
        <Button
          label="Show earlier comments"
          variant="plain"
          isCompact
          onPress={() => setShownCount(shownCount + COMMENTS_PER_PAGE)}
        />
      )}
      {comments.slice(-shownCount).map((comment) => (
        <PostBubble key={comment.id} post={comment} />
      ))}
      {canComment && (
        <Composer label="Add a comment" record={record} onSend={(text) => addComment(session, record, text)} />
      )}
    </Section>
  );
}
