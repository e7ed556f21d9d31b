import { useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { Icon, Tappable, themedStyles, Type, type IconName } from '@/components/ui';
import { listingLinks, webSearchLink } from '@/lib/directions/links';
import { nameAndState, type PlaceInState } from '@/lib/places/target';
import { isUnnamed } from '@/lib/discovery/neighbours';
import type { Fact } from '@/lib/places/types';

import { RowCard, Section } from './Section';

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Tried one after another. */
  links: readonly string[];
}

function LinkRow({ icon, title, detail, links }: LinkRowProps) {
  const styles = useStyles();
  const { directions } = useApp();
  const [hasOpened, setHasOpened] = useState(true);
  return (
    <Tappable
      role="link"
      aria-label={`${title}, ${detail}`}
      onPress={() => void directions.openLink(links).then(setHasOpened)}
      style={styles.row}
    >
      <Icon name={icon} color="clayInk" />
      <View style={styles.words}>
        <Type variant="asideBold">{title}</Type>
        <Type variant="aside" color={hasOpened ? 'inkSoft' : 'alarmInk'} aria-live="polite">
          {hasOpened ? detail : 'No app could open this link'}
        </Type>
      </View>
      <Icon name="open-outline" size={16} color="inkSoft" />
    </Tappable>
  );
}

/** Nothing is fetched for these: each leaves the app only when it is tapped. */
export function PlaceLinks({ place, linked }: { place: PlaceInState; linked: readonly Required<Fact>[] }) {
  const { phone } = useApp().directions;
  const hasName = place.source !== 'user' && !isUnnamed(place);
  const target = { lat: place.lat, lon: place.lon, query: hasName ? nameAndState(place) : undefined };
  const hasSite = linked.some(({ label }) => label === 'Website');
  return (
    <Section title="See more">
      <RowCard>
        <LinkRow
          icon={hasName ? 'images-outline' : 'map-outline'}
          title={hasName ? 'Photos and reviews' : 'Show this spot'}
          detail="In your maps app"
          links={listingLinks(phone, target)}
        />
        {linked.map(({ label, value, url }) => (
          <LinkRow
            key={label}
            icon={label === 'Website' ? 'globe-outline' : 'book-outline'}
            title={label === 'Website' ? 'Official site' : label}
            detail={value}
            links={[url]}
          />
        ))}
        {hasName && !hasSite && (
          <LinkRow
            icon="search-outline"
            title="Find the official site"
            detail="Search the web"
            links={[webSearchLink(`${nameAndState(place)} official site`)]}
          />
        )}
      </RowCard>
    </Section>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
}));
