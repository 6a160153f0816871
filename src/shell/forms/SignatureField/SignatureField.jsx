import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Field from "#atoms/Field";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import MediaImage from "#shell/MediaImage";
import SignatureDialog from "#src/components/molecules/forms/SignatureDialog/SignatureDialog.jsx";
import { useEnqueueUpload } from "#src/store/outbox/hooks.js";

/** `value` is the media URL of the signature's PNG, which uploads in the background. */
const SignatureField = ({ value, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  const enqueueUpload = useEnqueueUpload();
  const [isSigning, setIsSigning] = useState(false);
  return (
    <Field {...fieldProps}>
      <Row>
        {value ? (
          <>
            <MediaImage url={value} label={fieldProps.label} width={180} height={96} contentFit="contain" />
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t("forms.signature.remove")}
              onPress={() => onChange(null)}
            />
          </>
        ) : (
          <Button
            variant="secondary"
            icon="create-outline"
            label={t("forms.signature.sign")}
            onPress={() => setIsSigning(true)}
          />
        )}
      </Row>
      {isSigning && (
        <SignatureDialog
          title={fieldProps.label}
          onSign={async (file) => onChange(await enqueueUpload(file))}
          onClose={() => setIsSigning(false)}
        />
      )}
    </Field>
  );
};

export default SignatureField;
