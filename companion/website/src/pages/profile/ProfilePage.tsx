import { mdiSync } from '@mdi/js';
import { FormProvider } from 'react-hook-form';
import type { Profile } from '../../../../../src/api/generated';
import { useGetProfileQuery } from '../../../../../src/api/profile';
import { formatTime } from '../../../../../src/utils/dates';
import { joinDetails } from '../../../../../src/utils/text';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Form, FormError, SubmitButton } from '../../components/Form';
import { Avatar } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { strings, t } from '../../strings';
import { ContactFields } from './ContactFields';
import {
  EducationSection,
  LinksSection,
  WorkAuthorizationSection,
  WorkHistorySection,
} from './listSections';
import { ProfileSidebar } from './ProfileSidebar';
import { Section } from './Section';
import { SkillsSection } from './SkillsSection';
import { EntryEditingContext, useProfileForm } from './useProfileForm';

const FORM_ID = 'profile-form';

function ProfileEditor({ profile }: { profile: Profile }) {
  const { form, hasConflict, setIsEditingEntry, saveEdits, discardEdits } =
    useProfileForm(profile);
  return (
    <FormProvider {...form}>
      <div className="columns sidebar-first">
        <ProfileSidebar profile={profile} />
        <div className="stack">
          <Section name="Contact">
            {/* The other sections stay outside, because their dialogs have forms of their own. */}
            <Form id={FORM_ID} form={form} onSubmit={saveEdits}>
              <ContactFields />
            </Form>
          </Section>
          <EntryEditingContext value={setIsEditingEntry}>
            <WorkHistorySection />
            <EducationSection />
            <WorkAuthorizationSection />
            <SkillsSection />
            <LinksSection />
          </EntryEditingContext>
          {form.formState.isDirty && (
            <div className="card stack save-bar">
              {hasConflict && (
                <Notice
                  tone="warning"
                  title={t('profile.conflict.title')}
                  message={t('profile.conflict.message')}
                />
              )}
              <FormError />
              <div className="actions">
                {!hasConflict && (
                  <strong className="actions-label">
                    {strings.profile.unsaved}
                  </strong>
                )}
                <Button variant="text" onClick={discardEdits}>
                  {t(
                    hasConflict
                      ? 'profile.conflict.useLatest'
                      : 'common.discard.confirm',
                  )}
                </Button>
                <SubmitButton form={FORM_ID}>
                  {t(hasConflict ? 'profile.conflict.keepMine' : 'common.save')}
                </SubmitButton>
              </div>
            </div>
          )}
        </div>
      </div>
    </FormProvider>
  );
}

export function ProfilePage() {
  const query = useGetProfileQuery();
  const { data, fulfilledTimeStamp } = query;
  const fullName = data && `${data.firstName} ${data.lastName}`.trim();
  return (
    <Page
      title={t('profile.title')}
      subtitle={joinDetails(fullName, data?.workItems[0]?.title, data?.city)}
      leading={fullName && <Avatar name={fullName} />}
      controls={
        fulfilledTimeStamp && (
          <Badge
            tone="header"
            icon={mdiSync}
            label={t('profile.synced', {
              time: formatTime(fulfilledTimeStamp),
            })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {profile => <ProfileEditor profile={profile} />}
      </QueryContent>
    </Page>
  );
}
