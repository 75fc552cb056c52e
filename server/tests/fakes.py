class FakeAssistant:
    """The server instantiates this by class path, so its state is on the class."""

    guide_slugs = []
    rewording = None
    error = None
    received_texts = []

    def find_guide_slugs(self, query):
        self.record_call(query)
        return self.guide_slugs

    def explain_step(self, step_text, *, timeout_seconds):
        self.record_call(step_text)
        return self.rewording

    def record_call(self, text):
        self.received_texts.append(text)
        if self.error:
            raise self.error
