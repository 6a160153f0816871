import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import SwitchField from "#atoms/SwitchField";
import Text from "#atoms/Text";
import ConfirmDialog from "#molecules/ConfirmDialog";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import RecordList from "#molecules/RecordList";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import ChannelAvatar from "#src/components/molecules/messages/ChannelAvatar/ChannelAvatar.jsx";
import ContactRow from "#src/components/molecules/messages/ContactRow/ContactRow.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useSession } from "#src/store/session.js";
import { useChannel, useCloseGroup, useLeaveGroup, useMemberPages, useSetMuted } from "./api.js";
import { styles } from "./styles.js";
import { useShowChannel, useShowDirectChannel } from "./useShowChannel.js";

const ChannelSettings = ({ channel }) => {
  const { t } = useTranslation();
  const showChannel = useShowChannel();
  const leaveGroup = useLeaveGroup();
  const closeGroup = useCloseGroup();
  const [setMuted] = useAction(useSetMuted());
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <SectionCard>
        <SwitchField
          padded
          icon="notifications-off-outline"
          label={t("messages.mute")}
          hint={t("messages.muteHint")}
          value={channel.muted}
          onChange={(muted) => setMuted(channel.id, muted)}
        />
        {channel.canManage && (
          <ListRow
            icon="create-outline"
            title={t("messages.group.edit")}
            onPress={() => router.push(`/messages/group?channelId=${channel.id}`)}
          />
        )}
        {channel.type === "group" && (
          <ListRow
            icon="exit-outline"
            tone="danger"
            title={t("messages.group.leave")}
            onPress={() => setOpenDialog("leave")}
          />
        )}
        {channel.canManage && (
          <ListRow
            icon="close-circle-outline"
            tone="danger"
            title={t("messages.group.close")}
            onPress={() => setOpenDialog("close")}
          />
        )}
      </SectionCard>
      {openDialog === "leave" && (
        <ConfirmDialog
          title={t("messages.group.leave")}
          message={t("messages.group.leaveQuestion", { name: channel.title })}
          confirmLabel={t("messages.group.leave")}
          destructive
          onConfirm={() => leaveGroup(channel.id).then(() => showChannel())}
          onClose={closeDialog}
        />
      )}
      {openDialog === "close" && (
        <ReasonDialog
          title={t("messages.group.close")}
          message={t("messages.group.closeExplanation")}
          confirmLabel={t("messages.group.close")}
          onConfirm={(reason) => closeGroup(channel.id, reason).then(() => showChannel())}
          onClose={closeDialog}
        />
      )}
    </>
  );
};

const ChannelDetails = ({ channel }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const members = useMemberPages(channel.id);
  const showDirectChannel = useShowDirectChannel();

  const header = (
    <>
      <Card style={styles.summary}>
        <ChannelAvatar channel={channel} size={72} />
        <Text variant="heading" align="center">
          {channel.title}
        </Text>
        <Text color="muted" align="center">
          {t(`messages.privacy.${channel.type}`)}
        </Text>
      </Card>
      <ChannelSettings channel={channel} />
      <Text variant="label" role="heading" aria-level={2}>
        {t("messages.members")}
      </Text>
    </>
  );
  return (
    <RecordList
      query={members}
      header={header}
      empty={{ icon: "people-outline", text: t("messages.nobody") }}
      renderCard={(member) => (
        <ContactRow
          asCard
          contact={member}
          tag={member.id === channel.adminId && t("messages.group.admin")}
          onPress={member.id === user.id ? undefined : () => showDirectChannel(member.id)}
        />
      )}
    />
  );
};

const DetailsScreen = () => {
  const { t } = useTranslation();
  const query = useChannel(useLocalSearchParams().channelId);
  return (
    <Screen title={t("messages.details")} width="form" scroll={false}>
      <QueryState query={query}>{(channel) => <ChannelDetails channel={channel} />}</QueryState>
    </Screen>
  );
};

export default DetailsScreen;
