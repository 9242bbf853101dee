import type {FC} from 'react';
import {Image, StyleSheet} from 'react-native';
import appIcon from '../../assets/app-icon.png';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import {Typography} from '../../components/Typography';
import {useFormatter} from '../../helpers/services';
import {dependencies, version} from '../../package.json';
import {messages} from './messages';

const styles = StyleSheet.create({
  identity: {alignItems: 'center'},
  icon: {height: 80, width: 80},
});

export const About: FC = () => {
  const {formatText} = useFormatter();
  return (
    <Screen title={formatText(messages.title)}>
      <PageScroll>
        <Stack gap="xs" style={styles.identity}>
          <Image aria-hidden source={appIcon} style={styles.icon} />
          <Typography variant="title">
            {formatText(messages.appName)}
          </Typography>
          <Typography variant="secondary">
            {formatText(messages.version, {version})}
          </Typography>
        </Stack>
        <Notice
          title={formatText(messages.guidanceTitle)}
          text={formatText(messages.guidance)}
        />
        <PageSection title={formatText(messages.privacyTitle)}>
          <Typography>{formatText(messages.privacy)}</Typography>
        </PageSection>
        <PageSection title={formatText(messages.librariesTitle)} gap="xs">
          {Object.entries(dependencies).map(([name, libraryVersion]) => (
            <Typography
              key={name}
              variant="secondary">{`${name} ${libraryVersion}`}</Typography>
          ))}
        </PageSection>
      </PageScroll>
    </Screen>
  );
};
