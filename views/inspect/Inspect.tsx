import type {FC} from 'react';
import {BoatTabScreen} from '../../components/layout/BoatTabScreen';
import {Checklists} from './Checklists';

export const Inspect: FC = () => (
  <BoatTabScreen tab="Inspect" Content={Checklists} />
);
