import type { Href } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { ListCard } from '../../components/card';
import type { IconName } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { ScrollContent } from '../../components/screen/scroll-content';
import { TabScreen } from '../../components/screen/tab-screen';
import { SectionHeading } from '../../components/section-heading';
import { useLinkTo } from '../../components/use-link-to';

interface MenuSection {
  title: string;
  links: { title: string; icon: IconName; href: Href }[];
}

const SECTIONS: MenuSection[] = [
  {
    title: 'Your work',
    links: [
      { title: 'Clients', icon: 'people-outline', href: '/clients' },
      { title: 'Projects', icon: 'briefcase-outline', href: '/projects' },
      { title: 'Vendors', icon: 'storefront-outline', href: '/vendors' },
      { title: 'Recurring invoices', icon: 'repeat-outline', href: '/recurring-invoices' },
    ],
  },
  {
    title: 'Your money',
    links: [
      { title: 'Tax', icon: 'calculator-outline', href: '/tax' },
      { title: 'Where your money goes', icon: 'pie-chart-outline', href: '/spending' },
      { title: 'Other income', icon: 'cash-outline', href: '/incomes' },
    ],
  },
  {
    title: 'Your account',
    links: [
      { title: 'Import a spreadsheet', icon: 'download-outline', href: '/imports/new' },
      { title: 'Export for your accountant', icon: 'share-outline', href: '/exports' },
      { title: 'Settings', icon: 'settings-outline', href: '/settings' },
    ],
  },
];

export function MoreScreen(): ReactElement {
  const linkTo = useLinkTo();
  return (
    <TabScreen title="More">
      <ScrollContent isRefreshable={false}>
        {SECTIONS.map((section) => (
          <Fragment key={section.title}>
            <SectionHeading title={section.title} />
            <ListCard>
              {section.links.map(({ title, icon, href }) => (
                <ListRow key={title} avatar={{ icon }} title={title} onPress={linkTo(href)} />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScrollContent>
    </TabScreen>
  );
}
