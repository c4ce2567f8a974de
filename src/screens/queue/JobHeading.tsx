import type { ReactNode } from 'react';
import type { JobSummary } from '../../api/generated';
import { Column, CompanyAvatar, Row, Text } from '../../components';
import { joinDetails } from '../../utils/text';

interface Props {
  job: Pick<JobSummary, 'title' | 'company'>;
  /** Follows the company's name. */
  detail?: string;
  trailing?: ReactNode;
}

export function JobHeading({ job, detail, trailing }: Props) {
  return (
    <Row gap="md">
      <CompanyAvatar name={job.company} />
      <Column flex>
        <Text variant="subheading" numberOfLines={3}>
          {job.title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {joinDetails(job.company, detail)}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
