import type { ReactNode } from 'react';
import { Navigate, useLocation } from 'react-router';
import { DetailsPage } from './details/details-page';
import { useChoice } from './use-choice';

export default function DetailsStep(): ReactNode {
  const { search } = useLocation();
  const choice = useChoice();
  if (!choice?.startAt)
    return <Navigate to={{ pathname: '../time', search }} replace />;
  return <DetailsPage choice={{ ...choice, startAt: choice.startAt }} />;
}
