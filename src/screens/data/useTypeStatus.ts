import {useTranslation} from 'react-i18next';

import type {TypeId} from '../../../protocol/catalog';
import {joinQuantityParts} from '../../../protocol/quantities';
import type {Action} from '../../components/Action';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useSystemLinks} from '../../hooks/useSystemLinks';
import {useValueDescription} from '../../hooks/useValueDescription';
import {joinPhrases} from '../../lib/format/joinPhrases';
import {selectMissingValueReason} from '../../store/selectors';
import {syncNow} from '../../store/thunks/syncNow';

interface TypeStatus {
  text: string;
  /** Present if the status is a problem that the user can fix. */
  remedy?: Action;
}

/** Returns the type's latest value, or why it has none; null unless the type is shared. */
export function useTypeStatus(typeId: TypeId): TypeStatus | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {openAppSettings} = useSystemLinks();
  const description = useValueDescription(typeId);
  const reason = useAppSelector(state =>
    selectMissingValueReason(state, typeId),
  );

  if (!reason) {
    return (
      description && {
        text: joinPhrases(t, [
          joinQuantityParts(description.quantity),
          description.caption,
        ]),
      }
    );
  }

  const text = t(`data:status.${reason}`);
  switch (reason) {
    case 'noData':
      return {
        text,
        remedy: {
          label: t('common:actions.openSettings'),
          onPress: openAppSettings,
        },
      };
    case 'permissionMissing':
      return {
        text,
        remedy: {
          label: t('common:actions.tryAgain'),
          onPress: () => void dispatch(syncNow()),
        },
      };
    default:
      return {text};
  }
}
