import type {FC} from 'react';
import {FactRow} from '../../components/FactRow';
import {PageSection} from '../../components/layout/PageSection';
import type {Life} from '../../domain/age';
import type {Component} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import type {Message} from '../../i18n/createMessages';
import {formatYears} from '../../i18n/statusText';
import {
  componentFieldMessages,
  kindMessages,
  materialMessages,
  roleMessages,
} from '../../i18n/vocabulary';
import {messages} from './messages';

interface ComponentFactsProps {
  component: Component;
  /** Absent for a component that is no longer on the boat. */
  life?: Life;
}

export const ComponentFacts: FC<ComponentFactsProps> = ({component, life}) => {
  const formatter = useFormatter();
  const {formatText, formatInstallDate} = formatter;
  const {kind, role, installDate} = component;
  const facts: [Message, string | undefined][] = [
    [componentFieldMessages.label, component.label],
    [
      componentFieldMessages.type,
      formatText(kind === 'other' ? roleMessages[role] : kindMessages[kind]),
    ],
    [
      componentFieldMessages.material,
      formatText(materialMessages[component.material]),
    ],
    [
      componentFieldMessages.installDate,
      installDate
        ? formatInstallDate(installDate)
        : formatText(commonMessages.unknown),
    ],
    [
      messages.age,
      life && life.state !== 'unknown'
        ? formatYears(formatter, life.ageYears)
        : undefined,
    ],
    [
      messages.lifespan,
      formatText(messages.lifespanYears, {years: component.lifespanYears}),
    ],
    [componentFieldMessages.diameter, component.diameter?.text],
    [componentFieldMessages.pinToPinLength, component.pinToPinLength?.text],
    [componentFieldMessages.pinSize, component.pinSize?.text],
  ];

  return (
    <PageSection title={formatText(messages.facts)}>
      {facts.map(([label, value]) =>
        value ? (
          <FactRow key={label.id} label={formatText(label)} value={value} />
        ) : null,
      )}
    </PageSection>
  );
};
