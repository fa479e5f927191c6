import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {StepNumber} from '../../../components/StepNumber';
import {useSystemLinks} from '../../../hooks/useSystemLinks';

const STEP_IDS = ['profile', 'apps', 'allow'] as const;

/** iOS has no link to the permission page within Health, so this lists the steps that open it. */
export function HealthAccessSteps() {
  const {t} = useTranslation();
  const {openHealthApp} = useSystemLinks();

  return (
    <>
      <SectionTitle title={t('troubleshooting:access.title')} />
      <RowGroup>
        {STEP_IDS.map((stepId, index) => (
          <ListRow
            key={stepId}
            leading={<StepNumber step={index + 1} />}
            title={t(`troubleshooting:access.steps.${stepId}`)}
          />
        ))}
        <View className="py-3.5">
          <Button
            variant="tinted"
            icon={Heart}
            label={t('common:actions.openHealth')}
            onPress={openHealthApp}
          />
        </View>
      </RowGroup>
    </>
  );
}
