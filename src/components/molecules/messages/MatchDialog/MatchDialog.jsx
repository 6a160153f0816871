import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import Button from "#atoms/Button";
import { buildTimelineRows } from "#core/messages/timeline.js";
import Dialog from "#molecules/Dialog";
import QueryState from "#molecules/QueryState";
import { useFormat } from "#src/hooks/useFormat.js";
import MessageRow from "../MessageRow/MessageRow.jsx";
import { styles } from "./styles.js";

/** Shows the search result `match` among its neighbours, which `query` holds. */
const MatchDialog = ({ channel, match, query, userId, Photo, onOpenChannel, onClose }) => {
  const { t } = useTranslation();
  const { timezone } = useFormat();
  const renderRow = (row) => (
    <MessageRow
      key={row.message.id}
      {...row}
      isOwn={row.message.from === userId}
      isHighlighted={row.message.id === match.id}
      showsSender
      Photo={Photo}
    />
  );
  return (
    <Dialog
      title={channel.title}
      scroll={false}
      footer={<Button label={t("messages.openConversation")} onPress={onOpenChannel} />}
      onClose={onClose}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <QueryState query={query}>
          {(page) => buildTimelineRows(page.data, { timezone, userId }).map(renderRow)}
        </QueryState>
      </ScrollView>
    </Dialog>
  );
};

export default MatchDialog;
