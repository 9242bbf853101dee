import type {FC} from 'react';
import type {ScreenParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {DetailsForm} from './DetailsForm';

export const InsurerFormDetails: FC<ScreenParams['InsurerFormDetails']> = ({
  onSubmit,
  ...formProps
}) => {
  const {closeScreen} = useNavigation();
  return (
    <DetailsForm
      {...formProps}
      onSubmit={async (details, pasted) => {
        onSubmit(details, pasted);
        await closeScreen();
      }}
    />
  );
};
