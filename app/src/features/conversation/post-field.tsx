import type { VaultRecord } from '@vault/core';
import { completeMention, listTaggableMembers, suggestMentions } from '@vault/core/conversation';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef } from 'react';
import { Platform, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useSessionWithPeople } from '../../shared/people';
import { useTextSubmission } from '../../shared/text-submission';
import { Button, Column, IconButton, Row, TextField, type TextFieldProps } from '../../ui';

const COMPOSER_SIZE = { minHeight: 0, maxHeight: 140 };

interface PostFieldProps extends TextFieldProps {
  /** Only this record's readers can be tagged. Without it, every member can. */
  record?: VaultRecord;
}

/** A multi-line field that suggests members after an @. */
export function PostField({ record, ...field }: PostFieldProps) {
  const input = useRef<TextInput>(null);
  const suggestions = suggestMentions(field.value, listTaggableMembers(useSessionWithPeople(), record));
  return (
    <Column gap="sm">
      {suggestions.length > 0 && (
        <Row role="group" aria-label="Tag someone" gap="sm" wrap>
          {suggestions.map((person) => (
            <Button
              key={person.id}
              label={`@${person.name}`}
              isCompact
              onPress={() => {
                field.onChange(completeMention(field.value, person));
                input.current?.focus();
              }}
            />
          ))}
        </Row>
      )}
      <TextField ref={input} placeholder="Type @ to tag someone" multiline {...field} />
    </Column>
  );
}

/** In a browser, Enter sends and Shift+Enter adds a line. A phone's return key always adds a line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

interface ComposerProps extends Pick<PostFieldProps, 'label' | 'record'> {
  onSend: (text: string) => Promise<unknown>;
}

export function Composer({ onSend, ...props }: ComposerProps) {
  const { text, setText, error, submitText } = useTextSubmission(onSend);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    submitText();
  }

  return (
    <PostField
      {...props}
      value={text}
      onChange={setText}
      onKeyPress={handleKeyPress}
      error={error}
      style={COMPOSER_SIZE}
      trailing={<IconButton label="Send" icon={SendHorizontal} variant="primary" onPress={submitText} />}
    />
  );
}
