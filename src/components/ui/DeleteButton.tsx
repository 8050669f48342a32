import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Confirm } from './Confirm';

type Props = {
  title: string;
  question: string;
  consequence: string;
  testID: string;
  onDelete: () => void;
};

/** Asks first. */
export function DeleteButton({ title, question, consequence, testID, onDelete }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  return (
    <>
      <Button
        testID={testID}
        title={title}
        look='danger'
        icon='trash'
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirm
          question={question}
          consequence={consequence}
          verb='Delete'
          onCancel={close}
          onConfirm={() => {
            close();
            onDelete();
          }}
        />
      )}
    </>
  );
}
