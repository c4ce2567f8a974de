import type { ReactNode } from 'react';
import type { JobSummary } from '../../api/generated';
import { Column, CompanyAvatar, Icon, Row, Text } from '../../components';
import { joinDetails } from '../../utils/text';

interface Props {
  job: Pick<JobSummary, 'title' | 'company'>;
  /** Follows the company's name. */
  detail?: string;
  /** Replaces the chevron. It is below the title, which keeps the full width on a small phone. */
  badge?: ReactNode;
}

export function JobHeading({ job, detail, badge }: Props) {
  return (
    <Row gap="md">
      <CompanyAvatar name={job.company} />
      <Column flex gap={badge ? 'xs' : 'none'}>
        <Text variant="subheading" numberOfLines={3}>
          {job.title}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" color="secondaryText" numberOfLines={3}>
            {joinDetails(job.company, detail)}
          </Text>
          {badge}
        </Row>
      </Column>
      {!badge && <Icon name="chevron-right" color="secondaryText" />}
    </Row>
  );
}
