import HouseWifi from 'lucide-react-native/icons/house-wifi';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Note} from '../../components/Note';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScrollContent} from '../../components/ScrollContent';
import {StepNumber} from '../../components/StepNumber';
import {StorageBanner} from '../../components/StorageBanner';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {WelcomeIllustration} from './components/WelcomeIllustration';

const STEP_IDS = ['install', 'copy', 'paste'] as const;

export function WelcomeScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isHealthAvailable = useAppSelector(
    state => state.session.isHealthAvailable,
  );

  return (
    <Screen hasGradient>
      <ScrollContent>
        <StorageBanner />
        {!isHealthAvailable && (
          <Banner
            tone="danger"
            title={t('errors:healthUnavailable.title')}
            remedy={t('errors:healthUnavailable.remedy')}
          />
        )}
        <WelcomeIllustration />
        <View className="gap-1 px-5 pb-2.5">
          <AppText
            role="heading"
            variant="display"
            weight="bold"
            align="center">
            {t('common:appName')}
          </AppText>
          <AppText variant="heading" align="center">
            {t('setup:welcome.tagline')}
          </AppText>
        </View>
        <RowGroup>
          {STEP_IDS.map((stepId, index) => (
            <ListRow
              key={stepId}
              leading={<StepNumber step={index + 1} />}
              title={t(`setup:welcome.steps.${stepId}.title`)}
              titleWeight="medium"
              caption={t(`setup:welcome.steps.${stepId}.text`)}
            />
          ))}
        </RowGroup>
        <View className="gap-2 pt-1">
          <Note
            icon={HouseWifi}
            color="content"
            text={t('setup:welcome.supportedHubs')}
          />
          <Note color="content" text={t('common:medicalNotice')} />
        </View>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t('setup:welcome.start')}
          isDisabled={!isHealthAvailable}
          onPress={() => navigation.navigate('Connect')}
        />
      </ScreenFooter>
    </Screen>
  );
}
