import type {PhoneStatus, PreviewPhone} from '../../phone/PreviewPhone';

export interface PhoneCardProps {
  phone: PreviewPhone;
  status: PhoneStatus;
}
