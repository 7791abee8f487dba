import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { ListRow, RowGroup, Sheet, Text } from '../../ui';
import { HELP_TOPICS, type HelpTopic } from './topics';

function TopicRow({ icon, question, paragraphs }: HelpTopic) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} title={question} onPress={() => setIsOpen(true)} />
      <Sheet title={question} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Sheet>
    </>
  );
}

export function HelpScreen() {
  const { openScreen } = useNavigation();
  return (
    <Screen title="Help">
      <RowGroup>
        {HELP_TOPICS.map((topic) => (
          <TopicRow key={topic.question} {...topic} />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Flag}
          tone="warning"
          title="Report content"
          subtitle="Tell whoever runs your server"
          onPress={() => openScreen('report-content')}
        />
      </RowGroup>
    </Screen>
  );
}
