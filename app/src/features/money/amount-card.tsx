import { formatMoney } from '@vault/core/money';
import { Card, Column, type IconComponent, IconDisc, Row, Text, TEXT_STYLES } from '../../ui';

interface AmountCardProps {
  icon: IconComponent;
  money: { amount: number; currency: string };
  caption: string;
}

export function AmountCard({ icon, money, caption }: AmountCardProps) {
  return (
    <Card>
      <Row gap="lg">
        <IconDisc icon={icon} size={56} />
        <Column gap="none" grow>
          <Text selectable style={TEXT_STYLES.title}>
            {formatMoney(money.amount, money.currency)}
          </Text>
          <Text color="textMuted">{caption}</Text>
        </Column>
      </Row>
    </Card>
  );
}
