import type { ReactNode } from 'react';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

interface FormIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntroduction({ icon, title, message }: FormIntroductionProps): ReactNode {
  return (
    <HeroCard accessible>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} color={colors.accent} size={48} />
        <Column fill gap="xs">
          <AppText variant="subtitle">{title}</AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {message}
          </AppText>
        </Column>
      </Row>
    </HeroCard>
  );
}
