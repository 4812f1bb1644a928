import type { PublicPage } from '@dayline/core';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import { PageHeader } from './header/page-header';
import { SectionTabs, type SectionName } from './section-tabs';
import { AboutSection } from './sections/about-section';
import { ReviewsSection } from './sections/reviews-section';
import { ServicesSection } from './sections/services-section';
import { TeamSection } from './sections/team-section';
import { WorkSection } from './sections/work-section';
import { useStyles } from './shop-page-styles';

/** Among the children of the scroll view. */
const TABS_INDEX = 1;

interface ShopPageProps {
  page: PublicPage;
  onRefresh: () => Promise<unknown>;
}

/** Draws `page` and no other data of the shop, so it cannot show more than customers get. */
export function ShopPage({ page, onRefresh }: ShopPageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [sectionName, setSectionName] = useState<SectionName>('Services');
  const [headerHeight, setHeaderHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  function openSection(name: SectionName): void {
    setSectionName(name);
    if (scrollOffsetRef.current > headerHeight) {
      scrollViewRef.current?.scrollTo({ y: headerHeight, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={[TABS_INDEX]}
      refreshControl={refreshControl}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      style={styles.page}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <View
        onLayout={({ nativeEvent }) =>
          setHeaderHeight(nativeEvent.layout.height)
        }
      >
        <PageHeader page={page} />
      </View>
      <SectionTabs selectedName={sectionName} onSelect={openSection} />
      <View style={styles.section}>
        {sectionName === 'Services' && <ServicesSection page={page} />}
        {sectionName === 'Team' && <TeamSection page={page} />}
        {sectionName === 'Work' && <WorkSection page={page} />}
        {sectionName === 'Reviews' && <ReviewsSection page={page} />}
        {sectionName === 'About' && <AboutSection page={page} />}
      </View>
    </ScrollView>
  );
}
