import type { ReactNode } from 'react';
import type { JobSummary } from '../api/generated';
import { joinDetails } from '../utils/text';
import { CompanyAvatar } from './Avatar';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  job: Pick<JobSummary, 'title' | 'company'>;
  /** Follows the company's name. */
  detail?: string;
  /** Sits below the title, which keeps the full width on a small phone. */
  badge?: ReactNode;
  showsChevron?: boolean;
}

export function JobHeading({ job, detail, badge, showsChevron }: Props) {
  return (
    <Row gap="md">
      <CompanyAvatar name={job.company} />
      <Column flex gap={badge ? 'xs' : 'none'}>
        <Text variant="subheading" numberOfLines={2}>
          {job.title}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" color="secondaryText" numberOfLines={3}>
            {joinDetails(job.company, detail)}
          </Text>
          {badge}
        </Row>
      </Column>
      {showsChevron && <Icon name="chevron-right" color="secondaryText" />}
    </Row>
  );
}
