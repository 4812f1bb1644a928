import type { ReactNode } from 'react';
import { Navigate, useLocation } from 'react-router';
import { usePublicPage } from '@/hooks/data/shop-page';
import { getStepPath } from './choice';
import { DetailsPage } from './details/details-page';
import { useChoice } from './use-choice';

export default function DetailsStep(): ReactNode {
  const { shop } = usePublicPage();
  const { search } = useLocation();
  const choice = useChoice();
  if (!choice)
    return <Navigate to={{ pathname: '../services', search }} replace />;

  const { startAt } = choice;
  if (!startAt)
    return <Navigate to={getStepPath(shop.slug, 'time', choice)} replace />;
  return <DetailsPage choice={{ ...choice, startAt }} />;
}
