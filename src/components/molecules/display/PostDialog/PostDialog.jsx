import { useState } from "react";
import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import Grid from "#atoms/Grid";
import { DEFAULT_POST_DURATION_MS, getPostDates, postFormSchema } from "#core/display/posts.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import TeamMemberField from "../TeamMemberField/TeamMemberField.jsx";

const buildInitialValues = (post, restaurant) => ({
  nodeId: restaurant.id,
  employeeId: post.employeeId ?? null,
  text: post.text ?? "",
  imageUrls: post.imageUrl ? [post.imageUrl] : [],
  ...getPostDates(post.id ? post : { from: Date.now(), to: Date.now() + DEFAULT_POST_DURATION_MS }, restaurant),
});

/** Edits `post`, or creates one when it has only a `kind`. `PhotoField` is the control that attaches a photo. */
const PostDialog = ({ post, restaurant, team, nodeOptions, PhotoField, onSave, onClose }) => {
  const { t } = useTranslation();
  const [initialValues] = useState(() => buildInitialValues(post, restaurant));
  const form = useSchemaForm({
    schema: postFormSchema,
    defaultValues: initialValues,
    onSubmit: (values) => onSave({ post, values, initialValues, restaurant }).then(onClose),
  });
  const isNew = !post.id;
  return (
    <FormDialog
      title={isNew ? t(`display.posts.${post.kind}.new`) : t("display.posts.edit")}
      form={form}
      submitLabel={isNew ? t("display.posts.publish") : t("save")}
      onClose={onClose}
    >
      {post.kind === "recognition" && (
        <FormField
          form={form}
          name="employeeId"
          as={TeamMemberField}
          team={team}
          noneLabel={t("display.posts.wholeTeam")}
          label={t("display.person")}
        />
      )}
      <FormField
        form={form}
        name="text"
        label={t(`display.posts.${post.kind}.text`)}
        hint={t("display.posts.textHint")}
        multiline
      />
      <FormField form={form} name="imageUrls" as={PhotoField} maxCount={1} label={t("display.posts.photo")} />
      <Grid>
        <FormField form={form} name="firstDate" as={DateField} label={t("display.posts.firstDate")} />
        <FormField form={form} name="lastDate" as={DateField} label={t("display.posts.lastDate")} />
      </Grid>
      {isNew && nodeOptions.length > 2 && (
        <FormField
          form={form}
          name="nodeId"
          as={SelectField}
          options={nodeOptions}
          label={t("display.posts.audience")}
          hint={t("display.posts.audienceHint")}
        />
      )}
    </FormDialog>
  );
};

export default PostDialog;
