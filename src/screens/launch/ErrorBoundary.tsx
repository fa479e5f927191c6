import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {FailureScreen} from './FailureScreen';

function RenderErrorScreen({onRestart}: {onRestart: () => void}) {
  const {t} = useTranslation();

  return (
    <FailureScreen
      icon={TriangleAlert}
      title={t('errors:render.title')}
      text={t('errors:render.remedy')}
      action={{label: t('errors:render.action'), onPress: onRestart}}
    />
  );
}

/** React logs the error. Restart mounts the screens again; the store and its syncs are unaffected. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override render() {
    if (this.state.hasError) {
      return (
        <RenderErrorScreen onRestart={() => this.setState({hasError: false})} />
      );
    }
    return this.props.children;
  }
}
