import type { ReactNode } from 'react';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { Invitation } from './Invitation';
import { LinkActions } from './LinkActions';
import { SchedulePreview } from './SchedulePreview';
import { WithLink } from './WithLink';

export function LinkScreen(): ReactNode {
  return (
    <WithLink>
      {(link) => (
        <Screen>
          <Header title={t('share.landing.title')} />
          <Page>
            <SchedulePreview schedule={link.schedule} notice={<Invitation {...link} />} />
          </Page>
          <LinkActions {...link} />
        </Screen>
      )}
    </WithLink>
  );
}
