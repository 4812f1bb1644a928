import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import type { ImportProblem } from '../wording/problems';
import { useAnnouncement } from './use-announcement';

export function ProblemNotice({
  problem,
}: {
  problem: ImportProblem;
}): ReactNode {
  const { title, message } = problem;
  useAnnouncement(`${title}. ${message}`);
  return (
    <Notice tone="danger" icon="alert-circle" title={title} message={message} />
  );
}
