import { editPost, messageKind, type Post } from '@vault/core/conversation';
import { useAppForm, validateWith } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import type { FormProps } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import { PostField } from './post-field';

/** Edits a message or a comment. New ones are written in a `Composer`. */
export function PostForm({ record }: FormProps<Post>) {
  const session = useSession();
  const { goBack } = useNavigation();
  const form = useAppForm({
    defaultValues: { text: record?.data.text ?? '' },
    ...validateWith(messageKind.schema),
    onSubmit: ({ value }) => record && editPost(session, record, value.text).then(() => goBack?.()),
  });
  return (
    <form.AppForm>
      <form.Screen title={record?.parentId ? 'Edit comment' : 'Edit message'}>
        <form.AppField name="text">
          {({ state, handleChange }) => (
            <PostField
              label="Text"
              record={record}
              value={state.value}
              error={state.meta.errors[0]}
              onChange={handleChange}
              autoFocus
            />
          )}
        </form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}
