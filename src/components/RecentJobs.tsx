import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { JobDetails } from '../models/ticketSummary';
import { Chip, Labeled, Row } from '../ui';

interface Props {
  jobs: JobDetails[];
  current: JobDetails;
  onChoose(job: JobDetails): void;
}

export function RecentJobs({
  jobs,
  current,
  onChoose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (jobs.length === 0) return null;
  const sharesName = (job: JobDetails): boolean =>
    jobs.some(other => other !== job && other.jobName === job.jobName);
  return (
    <Labeled label={t('note.recentJobs')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row role="radiogroup" aria-label={t('note.recentJobs')} gap="xs">
          {jobs.map((job, index) => (
            <Chip
              key={index}
              label={
                sharesName(job) && job.customerName
                  ? `${job.jobName}, ${job.customerName}`
                  : job.jobName
              }
              chosen={
                job.jobName === current.jobName &&
                job.customerName === current.customerName
              }
              onPress={() => onChoose(job)}
            />
          ))}
        </Row>
      </ScrollView>
    </Labeled>
  );
}
