import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { openPaywall } from '@/app-kit/actions/open-paywall';
import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { useRead } from '@/app-kit/queries/use-read';
import { saveBranding } from '@/data/commands/reports/branding';
import { getBranding } from '@/data/queries/reports/branding';
import type { Branding } from '@/domain/records';
import { brandingInput } from '@/domain/reports/branding-input';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { PictureField } from '../pictures/picture-field';

export function BrandingScreen(): ReactElement {
  const branding = useRead(getBranding);
  if (branding) return <BrandingForm branding={branding} />;
  return (
    <Screen title="Branding">
      {branding === null && (
        <EmptyState
          title="Branding is for subscribers"
          advice="Put your logo, company name and footer on every report, in place of the app’s credit."
        >
          <Button label="Upgrade" onPress={() => void openPaywall('upgrade')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function BrandingForm({ branding }: { branding: Branding }): ReactElement {
  const form = useCheckedForm(brandingInput, {
    ...asFormText(branding, ['companyName', 'footerText']),
    logoPath: branding.logoPath,
  });
  const { value, onChange } = useController({ control: form.control, name: 'logoPath' }).field;
  const logoWork = useRef(Promise.resolve());
  return (
    <FormScreen
      title="Branding"
      form={form}
      beforeSave={() => logoWork.current}
      onSave={(values, store) => saveBranding(store, values)}
    >
      <PictureField
        kind="logo"
        path={value}
        onChange={onChange}
        onWork={(work) => (logoWork.current = work)}
      />
      <FormText name="companyName" label="Company name" autoCapitalize="words" />
      <FormText
        name="footerText"
        label="Footer text"
        hint="At the foot of every page, in place of the app’s credit."
      />
    </FormScreen>
  );
}
