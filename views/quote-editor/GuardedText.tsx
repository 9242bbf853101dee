import {useState, type ComponentProps, type FC} from 'react';
import {AutosavedText} from '../../components/forms/AutosavedText';
import {useDiscardGuard} from '../../helpers/useDiscardGuard';

/** Text over `limit` is not saved, so Back asks before losing it. */
export const GuardedText: FC<ComponentProps<typeof AutosavedText>> = props => {
  const [isTooLong, setIsTooLong] = useState(false);
  useDiscardGuard(isTooLong);
  return (
    <AutosavedText
      onChange={({nativeEvent}) =>
        setIsTooLong(nativeEvent.text.length > props.limit)
      }
      {...props}
    />
  );
};
