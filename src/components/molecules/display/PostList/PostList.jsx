import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { getPostDates } from "#core/display/posts.js";
import EmptyState from "#molecules/EmptyState";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import RecordCard from "#molecules/RecordCard";
import { useFormat } from "#src/hooks/useFormat.js";

const STATUS_TONES = { live: "good", scheduled: "action", ended: "neutral" };
const KIND_ICONS = { recognition: "star-outline", announcement: "megaphone-outline" };

/** The posts of one `kind`. `onEdit` receives a post, or `{ kind }` for a new one. `Photo` shows a media URL. */
const PostList = ({ query, kind, restaurant, team, Photo, onEdit, onVoid }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat(restaurant);
  const [voidedPost, setVoidedPost] = useState(null);

  const renderPost = (post) => {
    const { firstDate, lastDate } = getPostDates(post, restaurant);
    return (
      <RecordCard
        key={post.id}
        tone={post.status === "ended" ? "neutral" : "action"}
        title={team.find((member) => member.employeeId === post.employeeId)?.name ?? t(`display.board.${kind}`)}
        subtitle={`${formatDate(firstDate, "short")} – ${formatDate(lastDate, "short")}`}
        tags={[{ label: t(`display.posts.statuses.${post.status}`), tone: STATUS_TONES[post.status] }]}
        leading={Boolean(post.imageUrl) && <Photo url={post.imageUrl} label={t("display.posts.photo")} width={68} />}
      >
        <Text>{post.text}</Text>
        <Row justify="flex-end" gap={0}>
          <Button variant="plain" label={t("display.posts.takeDown")} onPress={() => setVoidedPost(post)} />
          <Button variant="plain" label={t("edit")} onPress={() => onEdit(post)} />
        </Row>
      </RecordCard>
    );
  };

  const addAction = { label: t(`display.posts.${kind}.new`), onPress: () => onEdit({ kind }) };
  return (
    <>
      <QueryState query={query}>
        {(posts) =>
          posts.length === 0 ? (
            <EmptyState icon={KIND_ICONS[kind]} text={t(`display.posts.${kind}.empty`)} action={addAction} />
          ) : (
            <Grid>{posts.map(renderPost)}</Grid>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t("display.posts.showOlder")}
          loading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
      {voidedPost && (
        <ReasonDialog
          title={t("display.posts.takeDown")}
          message={t("display.posts.takeDownExplanation")}
          confirmLabel={t("display.posts.takeDown")}
          onConfirm={(reason) => onVoid(voidedPost.id, reason)}
          onClose={() => setVoidedPost(null)}
        />
      )}
    </>
  );
};

export default PostList;
