import { zodResolver } from '@hookform/resolvers/zod';
import type { Profile, ProfileChanges } from '@invoicing/contract/profile';
import type { ReactElement, ReactNode } from 'react';
import { type Control, type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormScreen } from '../../components/form/form-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { useProfile, useUpdateProfile } from '../profile/queries';
import { usePinPrompt } from '../security/use-pin-prompt';

interface SettingsFormScreenProps<Values extends FieldValues, Output extends ProfileChanges> {
  title: string;
  schema: z.ZodType<Output, Values>;
  getValues: (profile: Profile) => DefaultValues<NoInfer<Values>>;
  children: (control: Control<Values, unknown, Output>) => ReactNode;
}

/** A form that edits part of the profile, and asks for the transfer PIN when the server requires it. */
export function SettingsFormScreen<Values extends FieldValues, Output extends ProfileChanges>(
  props: SettingsFormScreenProps<Values, Output>,
): ReactElement {
  const profileQuery = useProfile();
  return (
    <QueryScreen title={props.title} query={profileQuery}>
      {(profile) => <SettingsEditor {...props} profile={profile} />}
    </QueryScreen>
  );
}

function SettingsEditor<Values extends FieldValues, Output extends ProfileChanges>({
  title,
  schema,
  getValues,
  children,
  profile,
}: SettingsFormScreenProps<Values, Output> & { profile: Profile }): ReactElement {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues: getValues(profile) });
  const updateMutation = useUpdateProfile();
  const { runAuthorized, pinSheet } = usePinPrompt();
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save"
      onSubmit={async (body, closeForm) => {
        await runAuthorized(() => updateMutation.mutateAsync({ body }));
        closeForm();
      }}
    >
      {children(form.control)}
      {pinSheet}
    </FormScreen>
  );
}
