import { render, screen } from '@testing-library/react-native';
import { AppText, Sheet, SheetLayer, Switch } from '../../src/components/ui';

function TwoSheets({ openTitle }) {
  return (
    <SheetLayer>
      {['First', 'Second'].map(title => (
        <Sheet
          key={title}
          title={title}
          isOpen={title === openTitle}
          onClose={jest.fn()}
        >
          <AppText>Content</AppText>
          <Switch label="Required" value onChange={jest.fn()} />
        </Sheet>
      ))}
    </SheetLayer>
  );
}

test('opens the next sheet only after the previous one has closed', async () => {
  render(<TwoSheets openTitle="First" />);
  await screen.findByText('First');

  screen.rerender(<TwoSheets openTitle="Second" />);

  expect(screen.queryByText('Second')).toBeNull();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});
