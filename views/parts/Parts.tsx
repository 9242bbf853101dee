import {useState, type FC} from 'react';
import {View} from 'react-native';
import {createOptions} from '../../components/forms/option';
import {ActionBar} from '../../components/layout/ActionBar';
import {contentStyles} from '../../components/layout/contentStyles';
import {TabScreen} from '../../components/layout/TabScreen';
import {PartList} from '../../components/quotes/PartList';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useKeyboard} from '../../helpers/useKeyboard';
import {quoteMessages} from '../../i18n/quoteText';
import {useStoreSelector} from '../../store/hooks';
import {selectParts} from '../../store/quotes/parts';
import {selectCurrentBoat} from '../../store/rig/rig';
import {messages} from './messages';
import {NewQuoteActions} from './NewQuoteActions';
import {QuoteList} from './QuoteList';

const SECTIONS = ['catalog', 'quotes'] as const;

export const Parts: FC = () => {
  const formatter = useFormatter();
  const {openScreen} = useNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('catalog');
  const parts = useStoreSelector(selectParts);
  const boatId = useStoreSelector(state => selectCurrentBoat(state)?.id);

  // With the keyboard open, the footer would cover the search results.
  const {isKeyboardVisible} = useKeyboard();

  const footer =
    section === 'catalog' ? (
      <ActionBar
        actions={[
          {
            icon: 'plus',
            label: formatter.formatText(quoteMessages.addPart),
            onPress: () => openScreen('PartForm', {}),
          },
        ]}
      />
    ) : (
      boatId && <NewQuoteActions boatId={boatId} />
    );

  return (
    <TabScreen tab="Parts" footer={!isKeyboardVisible && footer}>
      <View style={contentStyles.column}>
        <SegmentedTabs
          options={createOptions(formatter, SECTIONS, messages)}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'catalog' ? (
        <PartList
          parts={parts}
          onSelect={({id}) => openScreen('PartForm', {partId: id})}
        />
      ) : (
        <QuoteList hasBoat={boatId !== undefined} />
      )}
    </TabScreen>
  );
};
